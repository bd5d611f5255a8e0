html:root {
  --primary: light-dark(#18435a, #1d4258);
  --secondary: var(--primary);
  --accent: #ffffff;
  --body-bg: light-dark(#ffffff, #0c161e);
  --body-fg: light-dark(#13293d, #e8eff4);
  --body-loud-color: var(--body-fg);
  --body-medium-color: var(--body-fg);
  --body-quiet-color: light-dark(#526879, #9db1c0);
  --darkened-bg: light-dark(#f2f4f6, #15232e);
  --selected-bg: light-dark(#e9eef2, #1f313f);
  --selected-row: light-dark(#dceaf3, #1d4258);
  --hairline-color: light-dark(#e1e6eb, #263947);
  --border-color: light-dark(#7d8f9d, #6b8294);
  --header-color: #bcd5e5;
  --breadcrumbs-bg: var(--selected-bg);
  --breadcrumbs-fg: var(--body-quiet-color);
  --breadcrumbs-link-fg: var(--link-fg);
  --link-fg: light-dark(#06567d, #8fc4e6);
  --link-hover-color: var(--body-fg);
  --link-selected-fg: var(--link-fg);
  --button-hover-bg: #06567d;
  --default-button-bg: var(--primary);
  --default-button-hover-bg: var(--button-hover-bg);
  --object-tools-bg: var(--primary);
  --object-tools-hover-bg: var(--button-hover-bg);
  --error-fg: light-dark(#ab033c, #ff9db6);
  --message-success-bg: light-dark(#e7f3d5, #263811);
  --message-warning-bg: light-dark(#fff1d1, #3d2e0b);
  --message-error-bg: light-dark(#fde4eb, #4a1424);
  --font-family-primary: Inter, system-ui, sans-serif;
  accent-color: var(--link-fg);
}

#branding {
  align-items: center;
  gap: 10px;
}

#branding .icon {
  width: 32px;
  fill: none;
  stroke: var(--accent);
  stroke-width: 1.8;
  stroke-linecap: round;
  stroke-linejoin: round;
}

#site-name,
#content h1 {
  font-weight: 700;
}

#site-name {
  margin-bottom: 0;
}

#content h1 {
  color: var(--body-fg);
}

div.breadcrumbs a {
  text-decoration: underline;
}

.button,
.object-tools a,
input[type='submit'],
.errornote {
  border-radius: 8px;
}

.errornote {
  border: 0;
  background-color: var(--message-error-bg);
}

.login #container {
  overflow: hidden;
  border-radius: 12px;
}

.login .submit-row input {
  width: 100%;
  min-height: 44px;
}
