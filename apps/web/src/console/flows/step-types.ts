import type { FlowStep } from '@inbox/domain';
import {
  CircleCheck,
  Clock,
  Headset,
  MessageCircleQuestionMark,
  MessageSquare,
  Tag,
  UserCheck,
  type LucideIcon,
} from 'lucide-react';
import { v4 as generateUuid } from 'uuid';

type StepType = FlowStep['type'];
export type QuestionStep = Extract<FlowStep, { type: 'question' }>;

const DEFAULT_WAIT_SECONDS = 5;

export const stepTypes: StepType[] = ['message', 'question', 'add_tag', 'assign', 'set_status', 'wait', 'handoff'];

export const stepIcons: Record<StepType, LucideIcon> = {
  message: MessageSquare,
  question: MessageCircleQuestionMark,
  add_tag: Tag,
  assign: UserCheck,
  set_status: CircleCheck,
  wait: Clock,
  handoff: Headset,
};

export function createStep(type: StepType): FlowStep {
  const id = generateUuid();
  switch (type) {
    case 'message':
      return { id, type, text: '' };
    case 'question':
      return { id, type, text: '', choices: [] };
    case 'add_tag':
      return { id, type, tagId: '' };
    case 'assign':
      return { id, type, assigneeId: '' };
    case 'set_status':
      return { id, type, status: 'resolved' };
    case 'wait':
      return { id, type, durationSec: DEFAULT_WAIT_SECONDS };
    case 'handoff':
      return { id, type };
  }
}
