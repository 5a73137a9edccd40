button,
input,
select {
  color: inherit;
  font: inherit;
}
button,
.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  min-width: var(--target);
  min-height: var(--target);
  padding: 8px 16px;
  border: 0;
  border-radius: var(--pill-radius);
  background: var(--chip);
  color: var(--ink);
  font-size: 0.875rem;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}
.primary {
  min-height: 48px;
  padding-inline: 24px;
  border-radius: var(--button-radius);
  background: var(--ink);
  color: var(--onInk);
  font-size: 1rem;
}
.banner button {
  background: var(--chipOnGradient);
}
button[aria-pressed='true'] {
  background: var(--ink);
  color: var(--onInk);
}
button:active,
.button:active {
  opacity: 0.7;
}
button:disabled {
  opacity: 0.45;
  cursor: default;
}
fieldset {
  padding: 0;
  border: 0;
}
.fields {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(100%, 190px), 1fr));
  gap: 12px 16px;
}
.field label {
  font-size: 0.875rem;
  font-weight: 600;
}
.field input,
select {
  width: 100%;
  min-height: var(--target);
  padding: 0 12px;
  border: 1px solid var(--control);
  border-radius: var(--input-radius);
  background: var(--input);
  text-overflow: ellipsis;
}
.field [aria-invalid='true'] {
  border-color: var(--danger);
}
.field .error {
  color: var(--danger);
}
.field .doubt {
  color: var(--warning);
}
.check {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: var(--target);
  padding-block: 2px;
  cursor: pointer;
}
.check input {
  flex: none;
  width: 22px;
  height: 22px;
  accent-color: var(--ink);
}
summary {
  padding-block: 11px;
  font-weight: 600;
  cursor: pointer;
}
.notice {
  padding: 12px 16px;
  border-radius: var(--button-radius);
  background: var(--amber-soft);
  color: var(--warning);
  font-size: 0.875rem;
}
.notice.error {
  background: var(--coral-soft);
  color: var(--danger);
}
.drop {
  align-items: center;
  padding: 32px 16px;
  border: 2px dashed var(--rule);
  border-radius: var(--button-radius);
  text-align: center;
}
.drop.over {
  border-color: var(--focus);
  background: var(--green-soft);
}
.button:has(:focus-visible) {
  outline: 2px solid var(--ink);
  outline-offset: 2px;
}
.badge {
  display: grid;
  place-items: center;
  width: 64px;
  height: 64px;
  border-radius: var(--sheet-radius);
  background: linear-gradient(37deg, var(--button-stops));
}
.badge svg {
  width: 28px;
  fill: none;
  stroke: var(--ink);
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}
.shimmer {
  height: 48px;
  border-radius: var(--input-radius);
  background: linear-gradient(90deg, var(--shimmer-stops)) 0 0 / 200%;
}
@media (prefers-reduced-motion: no-preference) {
  .shimmer {
    animation: sweep 1.2s linear infinite;
  }
}
@keyframes sweep {
  to {
    background-position: -200%;
  }
}
