import { useState, type ReactElement } from 'react';
import { useParams } from 'react-router';
import { QueryContent } from '../../ui/query-content';
import { useList, useWorkspaceQuery } from '../data/queries';
import { NotFoundPage } from '../layout/error-pages';
import { FlowEditor } from './editor/flow-editor';
import { fetchFlowReferences } from './flow-references';

/** If a colleague deletes the flow while it is open, the editor stays, and saving creates the flow again. */
export function FlowPage(): ReactElement {
  const { flowId } = useParams();
  const flows = useList('/flows');
  const references = useWorkspaceQuery('flow-references', fetchFlowReferences);
  const flow = flows.data?.find(({ id }) => id === flowId);
  const [loadedFlowId, setLoadedFlowId] = useState(flow?.id);

  if (flow !== undefined && flow.id !== loadedFlowId) {
    setLoadedFlowId(flow.id);
  }
  if (flowId !== undefined && flowId !== loadedFlowId) {
    return <QueryContent query={flows}>{() => <NotFoundPage />}</QueryContent>;
  }
  return (
    <QueryContent query={references}>
      {(data) => <FlowEditor key={flowId} flow={flow} references={data} />}
    </QueryContent>
  );
}
