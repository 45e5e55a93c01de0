:root {
  color-scheme: light dark;
  --primary: #f59e0b;
  --on-primary: #0f172a;
  --background: #faf9f6;
  --gradient-start: #fee7c3;
  --surface: #ffffff;
  --outline: #e5e8ee;
  --text: #0f172a;
  --text-muted: #5b6b82;
  --link: #a8480a;
  --error: #b91c1c;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #07111f;
    --gradient-start: #12233d;
    --surface: #111f35;
    --outline: #22344f;
    --text: #f1f5f9;
    --text-muted: #9fb0c7;
    --link: #fbbf24;
    --error: #fca5a5;
  }
}

* {
  box-sizing: border-box;
}

body {
  margin: 0;
  padding: clamp(24px, 7vh, 72px) 16px;
  background: linear-gradient(var(--gradient-start), var(--background) 280px) no-repeat
    var(--background);
  color: var(--text-muted);
  font:
    1rem/1.5 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

header,
h1,
h2,
label,
strong {
  color: var(--text);
  font-weight: 700;
}

header {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 12px;
  font-size: 1.375rem;
}

svg {
  width: 44px;
  height: 44px;
  padding: 8px;
  border-radius: 12px;
  background: var(--primary);
  fill: var(--on-primary);
}

.stripes {
  fill: var(--primary);
}

.check {
  fill: none;
  stroke: var(--primary);
  stroke-width: 7.5;
  stroke-linecap: round;
  stroke-linejoin: round;
}

main {
  max-width: 460px;
  margin: 24px auto 0;
  padding: clamp(20px, 6vw, 32px);
  border: 1px solid var(--outline);
  border-radius: 20px;
  background: var(--surface);
}

h1 {
  margin: 0;
  font-size: 1.5rem;
  line-height: 1.25;
}

h2 {
  margin: 28px 0 0;
  padding-top: 20px;
  border-top: 1px solid var(--outline);
  font-size: 1rem;
}

p,
li {
  margin: 8px 0 0;
}

ul {
  margin: 0;
  padding-left: 20px;
}

ul,
label,
form p {
  font-size: 0.875rem;
}

label {
  display: block;
  margin: 20px 0 6px;
}

input,
button {
  width: 100%;
  min-height: 52px;
  padding: 0 16px;
  border-radius: 14px;
  font: inherit;
}

input {
  border: 1px solid var(--text-muted);
  background: var(--background);
  color: var(--text);
}

#code {
  font-size: 1.5rem;
  letter-spacing: 0.3em;
  text-align: center;
}

#error {
  color: var(--error);
  font-weight: 600;
}

#error:empty {
  display: none;
}

button {
  margin-top: 20px;
  border: 0;
  background: var(--primary);
  color: var(--on-primary);
  font-weight: 700;
  cursor: pointer;
}

button.destructive {
  background: var(--error);
  color: var(--surface);
}

button:active {
  opacity: 0.8;
}

a {
  display: block;
  margin-top: 8px;
  padding: 12px 0;
  color: var(--link);
  font-size: 0.875rem;
  font-weight: 600;
  text-align: center;
}

:focus-visible {
  outline: 2px solid var(--link);
  outline-offset: 2px;
}
