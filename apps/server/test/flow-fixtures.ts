export const createMessageStep = (text, fields) => ({ type: 'message', text, ...fields });

/** A choice is a label, or an object with `label` and `nextStepId`. */
export function createQuestionStep(text, choices = [], fields = {}) {
  return {
    type: 'question',
    text,
    choices: choices.map((choice) => (typeof choice === 'string' ? { label: choice } : choice)),
    ...fields,
  };
}

/** Returns a body for `POST /admin/flows`. A step without an `id` gets one. */
export function createFlowInput(steps, fields = {}) {
  return {
    name: 'Welcome',
    keywords: [],
    steps: steps.map((step, index) => ({ id: `step-${index}`, ...step })),
    ...fields,
  };
}

/** Resolves to the ID of the flow. */
export async function createTestFlow(admin, steps, fields) {
  const response = await admin.post('/admin/flows', createFlowInput(steps, fields));
  if (response.status !== 201) {
    throw new Error(`Flow was refused: body=${JSON.stringify(response.body)}`);
  }
  return response.body.id;
}

/** Creates a flow and makes it the default flow of `channel`. Resolves to its ID. */
export async function createDefaultFlow({ admin, channel }, steps) {
  const defaultFlowId = await createTestFlow(admin, steps);
  await admin.patch(`/admin/channels/${channel.id}`, { defaultFlowId });
  return defaultFlowId;
}
