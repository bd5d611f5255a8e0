:root {
  --brand: #18435a;
  --on-brand: #ffffff;
  --primary: #18435a;
  --on-primary: #ffffff;
  --surface: #ffffff;
  --on-surface: #13293d;
  --on-surface-variant: #526879;
  --outline: #7d8f9d;
  --error: #ab033c;
  --warning: #7f5200;
  --warning-container: #fff1d1;
  --success: #3d5f09;
  --success-container: #e7f3d5;
}

@media (prefers-color-scheme: dark) {
  :root {
    --primary: #8fc4e6;
    --on-primary: #0b2433;
    --surface: #15232e;
    --on-surface: #e8eff4;
    --on-surface-variant: #9db1c0;
    --outline: #6b8294;
    --error: #ff9db6;
    --warning: #f5c560;
    --warning-container: #3d2e0b;
    --success: #b0d97a;
    --success-container: #263811;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  display: flex;
  flex-direction: column;
  gap: 32px;
  max-width: 440px;
  min-height: 100dvh;
  margin: auto;
  padding: 32px 24px 24px;
  background: var(--surface);
  color: var(--on-surface);
  font:
    1rem/1.375 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

header {
  display: flex;
  align-items: center;
  gap: 12px;
  font-size: 1.25rem;
  font-weight: 700;
}

main {
  flex: 1;
}

h1 {
  margin-bottom: 8px;
  font-size: 1.5rem;
  line-height: 1.25;
  letter-spacing: -0.01em;
}

p,
footer {
  color: var(--on-surface-variant);
}

footer {
  font-size: 0.875rem;
  text-align: center;
}

form {
  display: grid;
  gap: 20px;
  margin-top: 32px;
}

button {
  border: 0;
  border-radius: 12px;
  font: inherit;
  cursor: pointer;
}

button:active,
button:disabled {
  opacity: 0.7;
}

button:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

button[type='submit'] {
  min-height: 48px;
  background: var(--primary);
  color: var(--on-primary);
  font-weight: 600;
}

.icon {
  width: 1em;
  height: 1em;
  fill: none;
  stroke: currentColor;
  stroke-width: 1.8;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.mark,
.badge,
.field button {
  display: grid;
  place-items: center;
}

.mark {
  width: 48px;
  height: 48px;
  border-radius: 14px;
  background: var(--brand);
  color: var(--on-brand);
  font-size: 28px;
}

.field {
  position: relative;
}

.field label {
  position: absolute;
  top: -0.7em;
  left: 12px;
  padding: 0 4px;
  background: var(--surface);
  color: var(--on-surface-variant);
  font-size: 0.75rem;
}

.field input {
  width: 100%;
  min-height: 56px;
  padding: 0 56px 0 16px;
  border: 1px solid var(--outline);
  border-radius: 10px;
  background: none;
  color: inherit;
  font: inherit;
}

.field input:focus {
  border: 2px solid var(--primary);
  outline: 0;
}

.field button {
  position: absolute;
  top: 4px;
  right: 4px;
  width: 48px;
  height: 48px;
  background: none;
  color: var(--on-surface-variant);
  font-size: 24px;
}

.field [aria-pressed='false'] .slash {
  display: none;
}

.field p {
  padding: 4px 16px 0;
  font-size: 0.875rem;
}

.field.invalid input {
  border: 2px solid var(--error);
}

.field.invalid :is(label, p) {
  color: var(--error);
}

.outcome {
  display: grid;
  place-content: center;
  justify-items: center;
  padding-bottom: 64px;
  text-align: center;
}

.badge {
  width: 96px;
  height: 96px;
  margin-bottom: 24px;
  border-radius: 50%;
  font-size: 48px;
}

.badge.success {
  background: var(--success-container);
  color: var(--success);
}

.badge.warning {
  background: var(--warning-container);
  color: var(--warning);
}
