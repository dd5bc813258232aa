export function getRows(page) {
  return page.getByTestId('conversation-row');
}

export function getRow(page, contactName) {
  return getRows(page).filter({ hasText: contactName });
}
