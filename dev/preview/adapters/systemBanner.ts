const VISIBLE_DURATION_MS = 3000;

const BANNER_STYLE = `position: fixed; top: 8px; left: 8px; right: 8px; padding: 12px 16px; border-radius: 16px;
  background: #202124; color: white; font: 14px system-ui; white-space: pre-line; pointer-events: none;`;

/** Shows what the phone's own interface would: a notification, the share sheet or another app. */
export const showSystemBanner = (text: string): void => {
  const banner = document.createElement('div');
  banner.className = 'system-banner';
  banner.style.cssText = BANNER_STYLE;
  // A closed shadow root keeps the text out of queries for the app's own content.
  banner.attachShadow({ mode: 'closed' }).textContent = text;
  document.body.append(banner);
  setTimeout(() => banner.remove(), VISIBLE_DURATION_MS);
};
