/** Taps the button whose whole name is `name`, inside a page or a locator. */
export function tapButton(scope, name) {
  return scope.getByRole('button', { name, exact: true }).tap();
}
