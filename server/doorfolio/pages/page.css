:root {
  color-scheme: light dark;
  --background: #f9fafb;
  --surface: #ffffff;
  --muted: #f3f4f6;
  --border: #e5e7eb;
  --input-border: #9ca3af;
  --text: #111827;
  --secondary: #4b5563;
  --link: #047857;
  --success-fill: #d1fae5;
  --success-text: #065f46;
  --danger-fill: #fee2e2;
  --danger-text: #b91c1c;
  --danger-button: #b91c1c;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #111827;
    --surface: #1f2937;
    --muted: #374151;
    --border: #374151;
    --input-border: #6b7280;
    --text: #f9fafb;
    --secondary: #d1d5db;
    --link: #34d399;
    --success-fill: #064e3b;
    --success-text: #a7f3d0;
    --danger-fill: #7f1d1d;
    --danger-text: #fecaca;
  }
}

* {
  box-sizing: border-box;
}

body {
  max-width: 42rem;
  margin: 0 auto;
  padding: 20px 16px 32px;
  background: var(--background);
  color: var(--secondary);
  font-family: Inter, system-ui, sans-serif;
  font-size: 0.9375rem;
  line-height: 1.55;
  overflow-wrap: break-word;
  -webkit-text-size-adjust: 100%;
}

h1,
h2,
h3,
h4 {
  margin: 28px 0 8px;
  color: var(--text);
  font-weight: 600;
  line-height: 1.25;
}

h1 {
  font-size: 1.375rem;
}

h2 {
  font-size: 1.125rem;
}

h3,
h4 {
  font-size: 1rem;
}

header h1 {
  margin: 12px 0;
  font-size: 1.5rem;
  letter-spacing: -0.01em;
}

.pill {
  display: inline-block;
  padding: 4px 12px;
  border-radius: 24px;
  background: var(--success-fill);
  color: var(--success-text);
  font-size: 0.75rem;
  font-weight: 600;
}

main > :first-child {
  margin-top: 0;
}

main > :last-child,
blockquote > :last-child {
  margin-bottom: 0;
}

footer {
  margin-top: 24px;
  padding-top: 16px;
  border-top: 1px solid var(--border);
  font-size: 0.875rem;
}

footer a {
  display: inline-block;
}

p,
ul,
ol {
  margin: 0 0 12px;
}

ul,
ol {
  padding-left: 24px;
}

li + li {
  margin-top: 8px;
}

a,
li::marker {
  color: var(--link);
  font-weight: 600;
}

strong,
th,
label {
  color: var(--text);
  font-weight: 600;
}

blockquote {
  margin: 16px 0;
  padding: 12px 16px;
  border-radius: 12px;
  background: var(--success-fill);
  color: var(--success-text);
}

blockquote strong {
  color: inherit;
}

code,
pre {
  padding: 2px 6px;
  border-radius: 6px;
  background: var(--muted);
  white-space: pre-wrap;
}

img {
  max-width: 100%;
  border-radius: 12px;
}

hr {
  margin: 24px 0;
  border: 0;
  border-top: 1px solid var(--border);
}

table {
  display: block;
  overflow-x: auto;
  border-collapse: collapse;
  font-size: 0.875rem;
  font-variant-numeric: tabular-nums;
}

th,
td {
  padding: 8px 16px 8px 0;
  border-bottom: 1px solid var(--border);
  text-align: left;
  vertical-align: top;
}

label {
  display: block;
  margin: 16px 0 4px;
  font-size: 0.875rem;
}

input,
button {
  width: 100%;
  min-height: 50px;
  padding: 0 16px;
  border: 1px solid var(--input-border);
  border-radius: 12px;
  background: var(--surface);
  color: var(--text);
  font: inherit;
  /* Safari on iOS zooms in on an input with smaller text. */
  font-size: 1rem;
}

button {
  margin-top: 24px;
  border: 0;
  background: var(--danger-button);
  color: white;
  font-weight: 600;
  cursor: pointer;
}

button:active {
  opacity: 0.8;
}

.error {
  padding: 12px 16px;
  border-radius: 12px;
  background: var(--danger-fill);
  color: var(--danger-text);
}
