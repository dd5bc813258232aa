import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';
import { StatusBar } from './status-bar';
import './phone-frame.css';

const MAX_PHONE_WIDTH_PX = 500;

const isInsideFrame = window.self !== window.top;

export function isDesktopWindow(): boolean {
  return !isInsideFrame && window.innerWidth > MAX_PHONE_WIDTH_PX;
}

export function showPhoneFrame(): void {
  const container = document.createElement('main');
  container.className = 'desktop';
  document.body.replaceChildren(container);
  createRoot(container).render(<PhoneFrame url={window.location.href} />);
}

/** Inside the frame, reports the areas of its status bar and home indicator to the app as safe-area insets. */
export function emulateSafeArea(): void {
  document.body.classList.toggle('framed', isInsideFrame);
}

/** Loads `url` in a phone-size iframe, so that the app measures a phone-size window. */
function PhoneFrame({ url }: { url: string }): ReactNode {
  return (
    <div className="phone">
      <iframe
        title="Phone preview"
        src={url}
        allow="camera; microphone; clipboard-write"
        onLoad={(event) => mirrorLocation(event.currentTarget.contentWindow)}
      />
      <StatusBar />
      <div className="camera-cutout" />
      <div className="home-indicator" />
    </div>
  );
}

/** Copies the frame's URL to the address bar, so that a reload opens the same screen. */
function mirrorLocation(frameWindow: Window | null): void {
  if (frameWindow && 'navigation' in frameWindow) {
    frameWindow.navigation.addEventListener('currententrychange', () =>
      window.history.replaceState(null, '', frameWindow.location.href),
    );
  }
}
