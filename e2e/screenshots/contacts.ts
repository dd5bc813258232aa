import { respondWithServerError } from '../harness/route-handlers';
import { scene } from '../harness/scene';
import { closeSheet, openSheet } from '../harness/sheets';
import { tapButton } from '../harness/tap-button';

/** Names in the interface's script are listed first. */
const topContactNames = { en: 'Aisha Rahman', ar: 'إبراهيم البلوشي' };

async function openCard(page, contactName) {
  await page.getByRole('searchbox').fill(contactName);
  await page.getByTestId('search-match').getByText(contactName).tap();
  await page.getByTestId('contact-card').waitFor();
  await page.getByRole('progressbar').first().waitFor({ state: 'detached' });
}

function getField(page, label) {
  return page.getByRole('textbox', { name: label, exact: true });
}

scene('list', { tag: '@narrow' }, async ({ workspace, openApp, capture, language, t }) => {
  await workspace.seedDemoData();
  const page = await openApp(workspace.agent, { path: '/contacts' });
  const topRow = page.getByText(topContactNames[language]);
  await topRow.waitFor();
  await capture(page, 'list');

  await page.getByRole('searchbox').fill('hadd');
  await topRow.waitFor({ state: 'hidden' });
  await capture(page, 'search');

  await page.getByRole('searchbox').fill('Zubaida');
  await page.getByText(t('contacts:list.noMatchTitle')).waitFor();
  await capture(page, 'search-no-match');

  await tapButton(page, t('clearSearch'));
  await tapButton(page, 'VIP');
  await page.getByText('Layla Haddad').waitFor();
  await capture(page, 'tag-filter');

  await tapButton(page, t('contacts:blocked'));
  await page.getByText(t('contacts:list.filteredTitle')).waitFor();
  await capture(page, 'filters-no-match');

  await tapButton(page, t('contacts:list.clearFilters'));
  await topRow.waitFor();
  await page.context().setOffline(true);
  await page.getByText(t('contacts:offline')).waitFor();
  await capture(page, 'list-offline');

  await openCard(page, 'Layla Haddad');
  await capture(page, 'card-offline');
});

scene('placeholders', async ({ workspace, openApp, capture, stack, t }) => {
  const page = await openApp(workspace.agent, { path: '/contacts' });
  await page.getByText(t('contacts:list.emptyTitle')).waitFor();
  await capture(page, 'list-empty');

  const unknownContactPath = `/contacts/${workspace.workspaceId}`;
  await page.goto(unknownContactPath);
  await page.getByText(t('contacts:card.deletedTitle')).waitFor();
  await capture(page, 'card-deleted');

  for (const [screenName, path] of Object.entries({ list: '/contacts', card: unknownContactPath })) {
    let markCaptured;
    const captured = new Promise((resolve) => (markCaptured = resolve));
    await page.route(
      (url) => url.origin === stack.url && url.pathname === path,
      (route) => captured.then(() => respondWithServerError(route)),
    );
    await page.goto(path);
    await page.getByRole('progressbar').waitFor();
    await capture(page, `${screenName}-loading`);

    markCaptured();
    await page.getByText(t('errors:loadFailedTitle')).waitFor();
    await capture(page, `${screenName}-error`);
  }
});

scene('card', { tag: '@narrow' }, async ({ workspace, openApp, capture, t }) => {
  await workspace.seedDemoData();
  await workspace.seedChannel({ type: 'whatsapp', name: 'Support', address: '+966555010200' });
  await workspace.seedContact({ name: 'سلمى القحطاني', phone: '+966555010190' });
  const page = await openApp(workspace.agent, { path: '/contacts' });
  await openCard(page, 'سلمى القحطاني');
  await capture(page, 'card-sparse');

  await tapButton(page, t('back'));
  await openCard(page, 'Followers Boost');
  await capture(page, 'card-blocked');

  await tapButton(page, t('back'));
  await openCard(page, 'Mona Haddad');
  await capture(page, 'card-participant');

  await tapButton(page, t('back'));
  await openCard(page, 'Layla Haddad');
  await capture(page, 'card');

  const buttonNamesByState = {
    tags: t('contacts:tags.add'),
    'choose-channel': t('contacts:card.message'),
    more: t('more'),
    note: t('contacts:notes.add'),
    'delete-note': t('contacts:notes.delete'),
    block: t('contacts:blocking.block'),
    delete: t('contacts:deletion.action'),
  };
  for (const [stateName, buttonName] of Object.entries(buttonNamesByState)) {
    await openSheet(page, buttonName);
    await capture(page, stateName);
    await closeSheet(page);
  }
  await capture(page, 'card-scrolled');
});

scene('editor', { tag: '@narrow' }, async ({ workspace, openApp, capture, t }) => {
  await workspace.seedDemoData();
  const page = await openApp(workspace.agent, { path: '/contacts' });
  await tapButton(page, t('add'));
  await getField(page, 'Loyalty points').waitFor();
  await capture(page, 'editor-new');

  const buttonNamesByState = { country: t('contacts:phone.country'), select: 'City', date: 'Birthday' };
  for (const [stateName, buttonName] of Object.entries(buttonNamesByState)) {
    await openSheet(page, buttonName);
    await capture(page, `editor-${stateName}`);
    await closeSheet(page);
  }

  await getField(page, t('contacts:fields.name')).fill('ليلى حداد');
  await getField(page, t('contacts:fields.phone')).fill('055 501 0142');
  await openSheet(page, t('save'));
  await capture(page, 'duplicate');
  await closeSheet(page);

  await getField(page, t('contacts:fields.name')).fill('');
  await getField(page, t('contacts:fields.phone')).fill('55 501');
  await getField(page, t('contacts:fields.email')).fill('layla@example');
  await getField(page, 'Loyalty points').fill('12..5');
  await tapButton(page, t('save'));
  await page.getByText(t('contacts:editor.invalidNumber')).waitFor();
  await capture(page, 'editor-errors');

  await openSheet(page, t('cancel'));
  await capture(page, 'discard-changes');

  await tapButton(page, t('unsavedChanges.discard'));
  await openCard(page, 'Layla Haddad');
  await tapButton(page, t('edit'));
  await getField(page, 'Loyalty points').scrollIntoViewIfNeeded();
  await capture(page, 'editor');
});
