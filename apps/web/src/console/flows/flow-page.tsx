import type { ReactElement } from 'react';
import { useParams } from 'react-router';
import { QueryContent } from '../../ui/query-content';
import { useList, useWorkspaceQuery } from '../data/queries';
import { NotFoundPage } from '../layout/error-pages';
import { FlowEditor } from './editor/flow-editor';
import { fetchFlowReferences } from './flow-references';

export function FlowPage(): ReactElement {
  const { flowId } = useParams();
  const flows = useList('/flows');
  const references = useWorkspaceQuery('flow-references', fetchFlowReferences);
  const flow = flows.data?.find(({ id }) => id === flowId);

  if (flowId !== undefined && flow === undefined) {
    return <QueryContent query={flows}>{() => <NotFoundPage />}</QueryContent>;
  }
  return (
    <QueryContent query={references}>
      {(data) => <FlowEditor key={flowId} flow={flow} references={data} />}
    </QueryContent>
  );
}
