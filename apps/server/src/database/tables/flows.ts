import type { FlowRunState, FlowStep } from '@inbox/domain';
import type { Generated, JSONColumnType, Selectable } from 'kysely';

export interface FlowTables {
  flows: {
    id: Generated<string>;
    workspaceId: string;
    name: string;
    keywords: string[];
    steps: JSONColumnType<FlowStep[]>;
    updatedAt: Date;
  };
  /** A run holds its own copy of the name and steps, so editing or deleting the flow does not affect it. */
  flowRuns: {
    id: Generated<string>;
    flowId: string | null;
    conversationId: string;
    startedBy: string | null;
    state: Generated<FlowRunState>;
    flowName: string;
    steps: JSONColumnType<FlowStep[]>;
    stepIndex: Generated<number>;
    invalidAnswerCount: Generated<number>;
    /** Set while the run waits for the answer to the question at `stepIndex`. */
    askedAt: Date | null;
    /** Only a customer message with a higher sequence can be the answer. */
    lastHandledSequence: Generated<number>;
    /** When the run is next due. */
    resumeAt: Date;
    createdAt: Date;
  };
}

export type FlowRow = Selectable<FlowTables['flows']>;
export type FlowRunRow = Selectable<FlowTables['flowRuns']>;
