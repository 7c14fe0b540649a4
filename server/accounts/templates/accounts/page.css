@font-face {
  font-family: Inter;
  font-weight: 100 900;
  font-display: swap;
  src: url(fonts/inter-latin.woff2) format('woff2');
}

:root {
  color-scheme: light dark;
  --page: #1b2a4a;
  --on-page: #ffffff;
  --brand: #1565c0;
  --brand-star: #fbbf24;
  --primary: #1565c0;
  --on-primary: #ffffff;
  --surface: #ffffff;
  --background: #f5f7fa;
  --text: #1a1d21;
  --secondary-text: #5b6470;
  --input-border: #8a94a3;
  --success: #256b29;
  --success-tint: #e8f5e9;
  --danger: #c62828;
  --warning: #92400e;
  --warning-tint: #fef3c7;
}

@media (prefers-color-scheme: dark) {
  :root {
    --primary: #8ec5ff;
    --on-primary: #0b2545;
    --surface: #1a1f27;
    --background: #0f1115;
    --text: #f1f3f5;
    --secondary-text: #aab2bd;
    --success: #7bd88f;
    --success-tint: #1b2e21;
    --danger: #ff9a94;
    --warning: #fcd34d;
    --warning-tint: #332a18;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  max-width: 440px;
  margin: 0 auto;
  padding: 48px 16px 32px;
  background: var(--page);
  color: var(--text);
  font:
    15px/1.45 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

header {
  margin-bottom: 24px;
  color: var(--on-page);
  font-size: 26px;
  font-weight: 700;
  text-align: center;
}

svg {
  display: block;
  width: 64px;
  height: 64px;
  margin: 0 auto 12px;
  padding: 14px;
  border-radius: 50%;
  fill: currentColor;
}

header svg {
  width: 72px;
  height: 72px;
  padding: 0;
  border-radius: 20px;
  background: var(--brand);
}

.star {
  fill: var(--brand-star);
}

svg.success {
  background: var(--success-tint);
  color: var(--success);
}

svg.warning {
  background: var(--warning-tint);
  color: var(--warning);
}

main {
  padding: 24px;
  border-radius: 20px;
  background: var(--surface);
}

.result {
  padding: 8px 0;
  text-align: center;
}

h1 {
  font-size: 22px;
  line-height: 1.25;
}

p {
  margin-top: 8px;
  color: var(--secondary-text);
}

strong,
label {
  color: var(--text);
  font-weight: 600;
}

label {
  display: block;
  margin: 16px 0 4px;
}

input,
button {
  width: 100%;
  min-height: 48px;
  font: inherit;
  font-size: 17px;
}

input {
  padding: 0 12px;
  border: 1px solid var(--input-border);
  border-radius: 10px;
  background: var(--background);
  color: inherit;
}

input[aria-invalid] {
  border-color: var(--danger);
}

input[aria-invalid]:focus-visible {
  outline-color: var(--danger);
}

:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

input:focus-visible {
  outline-offset: -1px;
}

.hint p {
  margin-top: 4px;
  font-size: 13px;
}

.hint .error {
  color: var(--danger);
}

button {
  margin-top: 24px;
  border: 0;
  border-radius: 12px;
  background: var(--primary);
  color: var(--on-primary);
  font-weight: 600;
  cursor: pointer;
}

button:active {
  opacity: 0.8;
}
