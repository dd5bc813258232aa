import type { FlowInput } from '@inbox/domain';
import { createFormContext } from '@mantine/form';

export const [FlowFormProvider, useFlowFormContext, useFlowForm] = createFormContext<FlowInput>();
