import * as account from './account';
import * as channels from './channels';
import * as common from './common';
import * as content from './content';
import * as errors from './errors';
import * as flows from './flows';
import * as team from './team';
import * as transfer from './transfer';
import * as workspace from './workspace';

export const englishCatalog = {
  ...account,
  ...channels,
  ...common,
  ...content,
  ...errors,
  ...flows,
  ...team,
  ...transfer,
  ...workspace,
};
