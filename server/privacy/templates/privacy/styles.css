:root {
  color-scheme: light dark;
  --background: #fff1f7;
  --surface: #ffffff;
  --outline: #efd3e3;
  --on-surface: #2a2230;
  --on-surface-variant: #6b5b69;
  --primary: #b0218f;
  --on-primary: #ffffff;
  --primary-shadow: #7e1466;
  --error: #b3261e;
}
@media screen and (prefers-color-scheme: dark) {
  :root {
    --background: #272226;
    --surface: #352e35;
    --outline: #4a404a;
    --on-surface: #f8f1f6;
    --on-surface-variant: #c6b8c4;
    --primary: #ff9ada;
    --on-primary: #2a2230;
    --primary-shadow: #c965a6;
    --error: #ffb4ab;
  }
}
* { box-sizing: border-box; }
body { margin: 0; background: var(--background); color: var(--on-surface); font: 1.0625rem/1.45 Nunito, ui-rounded, system-ui, sans-serif; overflow-wrap: anywhere; }
main { max-width: 36rem; margin: 0 auto; padding: 2rem 1rem; }
h1 { margin: 0.25rem 0 0.75rem; font-size: 1.75rem; line-height: 1.2; }
h2 { margin: 0; font-size: 1.25rem; }
a { display: inline-block; padding: 0.75rem 0; color: var(--primary); font-weight: 700; }
label, dt { display: block; font-weight: 700; }
dd { margin: 0 0 0.75rem; }
input, button { width: 100%; min-height: 3.25rem; padding: 0 1rem; border-radius: 1.125rem; font: inherit; }
input { margin: 0.5rem 0 1rem; border: 2px solid var(--on-surface-variant); background: var(--surface); color: inherit; }
button { border: 0; background: var(--primary); box-shadow: 0 4px 0 var(--primary-shadow); color: var(--on-primary); font-weight: 700; cursor: pointer; }
button:active { box-shadow: none; transform: translateY(4px); }
.brand { margin: 0; color: var(--primary); font-weight: 800; }
.card { margin: 1rem 0; padding: 1.25rem; border: 1px solid var(--outline); border-radius: 1.25rem; background: var(--surface); }
.caption { margin: 0.25rem 0; color: var(--on-surface-variant); }
.member-text { white-space: pre-wrap; }
.error { margin-top: 0; color: var(--error); font-weight: 700; }
