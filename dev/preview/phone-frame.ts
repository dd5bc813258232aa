const MAX_PHONE_WIDTH_PX = 500;

export function isDesktopWindow(): boolean {
  return window.self === window.top && window.innerWidth > MAX_PHONE_WIDTH_PX;
}

/** Loads this page again in a phone-size iframe, so that the app measures a phone-size window. */
export function showPhoneFrame(): void {
  const frame = document.createElement('iframe');
  frame.className = 'phone-frame';
  frame.title = 'Phone preview';
  frame.src = window.location.href;
  frame.allow = 'camera; microphone; clipboard-write';
  frame.addEventListener('load', () => mirrorLocation(frame.contentWindow));
  document.body.className = 'desktop';
  document.body.replaceChildren(frame);
}

/** Copies the frame's URL to the address bar, so that a reload opens the same screen. */
function mirrorLocation(frameWindow: Window | null): void {
  if (frameWindow && 'navigation' in frameWindow) {
    frameWindow.navigation.addEventListener('currententrychange', () =>
      window.history.replaceState(null, '', frameWindow.location.href),
    );
  }
}
