/** Unlike a style element, a constructed style sheet is allowed by every content security policy. */
export function adoptStyles(shadowRoot: ShadowRoot, cssText: string): void {
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync(cssText);
  shadowRoot.adoptedStyleSheets.push(styleSheet);
}
