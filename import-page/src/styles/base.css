* {
  box-sizing: border-box;
  margin: 0;
  min-width: 0;
}
[hidden] {
  display: none !important;
}
html {
  scroll-padding-bottom: 160px;
}
body {
  background: var(--page);
  color: var(--ink);
  font:
    1rem/1.4 var(--font),
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
h1 {
  font-size: 2.25rem;
  font-weight: 600;
  line-height: 1.15;
}
h2 {
  font-size: 1.25rem;
  font-weight: 600;
}
b {
  font-weight: 600;
}
ul {
  padding: 0;
  list-style: none;
}
:focus-visible {
  outline: 2px solid var(--ink);
  outline-offset: 2px;
}
.banner {
  background: linear-gradient(30deg, var(--header-stops));
  border-radius: 0 0 var(--header-radius) var(--header-radius);
  padding: 20px 0 56px;
}
.banner p {
  color: var(--secondaryOnGradient);
}
.column {
  max-width: 920px;
  margin-inline: auto;
  padding-inline: 20px;
}
main.column {
  margin-top: -32px;
  padding-bottom: 32px;
}
.stack {
  display: flex;
  flex-direction: column;
  gap: 16px;
}
.stack.tight {
  gap: 4px;
}
.spread {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 8px 16px;
}
.cluster {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}
.card {
  background: var(--card);
  border-radius: var(--card-radius);
  box-shadow: var(--shadow);
  padding: 20px;
}
.card.narrow {
  max-width: 440px;
}
.detail {
  color: var(--secondary);
  font-size: 0.875rem;
}
.unseen {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
}
@media (max-width: 480px) {
  h1 {
    font-size: 1.5rem;
  }
  .column {
    padding-inline: 12px;
  }
  .card {
    padding: 16px;
  }
}
