export function getRows(page) {
  return page.getByTestId('conversation-row');
}

export function getRow(page, contactName) {
  return getRows(page).filter({ hasText: contactName });
}

/** The list recycles its rows, so document order is not the order on screen. */
export function getRowTexts(page) {
  return getRows(page).evaluateAll((rows) =>
    rows
      .sort((first, second) => first.getBoundingClientRect().top - second.getBoundingClientRect().top)
      .map((row) => row.textContent),
  );
}
