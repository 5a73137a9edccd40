.rows > li {
  padding-block: 8px;
  border-top: 1px solid var(--rule);
}
.row {
  display: grid;
  grid-template-columns: 1fr 170px 190px auto;
  align-items: center;
  gap: 4px 16px;
}
.row b,
.row .detail {
  display: block;
}
.row .size {
  text-align: right;
}
.row select {
  font-size: 0.875rem;
}
.payment {
  display: grid;
  grid-template-columns: 1fr auto;
  align-items: center;
  gap: 16px;
}
.editor {
  margin-block: 8px;
  padding: 16px;
  border-radius: var(--button-radius);
  background: var(--page);
}
.chip {
  display: inline-block;
  padding: 2px 10px;
  border-radius: var(--button-radius);
  background: var(--chip);
  font-size: 0.75rem;
  font-weight: 600;
}
.chip.add {
  background: var(--green-soft);
  color: var(--gain);
}
.chip.incomplete {
  background: var(--coral-soft);
  color: var(--danger);
}
.chip.doubt {
  background: var(--amber-soft);
  color: var(--warning);
}
.confirm {
  position: sticky;
  bottom: 12px;
  border: 1px solid var(--rule);
  padding-block: 12px;
  gap: 8px;
}
@media (max-width: 720px) {
  .row {
    grid-template-columns: 1fr auto;
  }
  .row .check,
  .row .status {
    grid-column: 1;
  }
  .row .size {
    grid-column: 1;
    text-align: left;
  }
  .row .size,
  .row .status {
    padding-left: 34px;
  }
  .row .size > * {
    display: inline;
  }
  .row > button {
    grid-area: 1 / 2;
  }
  .row .size,
  .row .status {
    grid-column: 1 / -1;
  }
  .confirm {
    position: static;
  }
  .confirm .primary {
    width: 100%;
  }
}
