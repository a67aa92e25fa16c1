.steps {
  display: grid;
  grid-auto-columns: 1fr;
  grid-auto-flow: column;
  gap: 8px;
}
.steps a {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: var(--target);
  padding: 8px 0 12px;
  border-bottom: 3px solid var(--strong-inset);
  color: var(--second);
  font-weight: 600;
  overflow-wrap: normal;
}
.steps a[aria-current] {
  border-color: var(--accent);
  color: var(--text);
}

.checklist a {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  min-height: var(--target);
}
.checklist a:hover {
  text-decoration: underline;
}
.checklist .icon {
  color: var(--accent);
}
aside h2 {
  font-size: 1.0625rem;
}

.sum {
  display: grid;
  gap: 8px;
  padding: 16px;
  border-radius: 14px;
  background: var(--inset);
}
.sum > div {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  gap: 0 16px;
}
.sum dt {
  color: var(--second);
  overflow-wrap: break-word;
}
.sum dd {
  margin-left: auto;
  font-variant-numeric: tabular-nums;
  font-weight: 600;
  white-space: nowrap;
}
.sum > :last-child {
  padding-top: 8px;
  border-top: 1px solid var(--field-edge);
}
.sum > :last-child dt {
  color: var(--text);
  font-weight: 700;
}
.sum > :last-child dd {
  font-size: 1.25rem;
  font-weight: 800;
}

.table {
  width: 100%;
  border-collapse: collapse;
}
.table :is(th, td) {
  padding: 10px 0 10px 12px;
  text-align: right;
  overflow-wrap: normal;
}
.table td {
  font-variant-numeric: tabular-nums;
  white-space: nowrap;
}
.table th:first-child {
  padding-left: 0;
  text-align: left;
}
.table thead th {
  padding-top: 0;
  color: var(--second);
  font-size: 0.8125rem;
  font-weight: 600;
}
.table tbody tr {
  border-top: 1px solid var(--outline);
}
.table tfoot tr {
  border-top: 1px solid var(--field-edge);
  font-weight: 800;
}

@container (max-width: 560px) {
  .table thead {
    display: none;
  }
  .table tr {
    display: grid;
    padding-block: 12px;
  }
  .table :is(th, td) {
    padding: 2px 0;
  }
  .table td {
    display: flex;
    justify-content: space-between;
    gap: 12px;
  }
  .table td::before {
    content: attr(data-label);
    color: var(--second);
    font-weight: 400;
    text-align: left;
    white-space: normal;
  }
}

.button.proof {
  justify-content: start;
  max-width: 100%;
  padding-inline: 12px;
  border-color: var(--outline);
  border-radius: 10px;
  font-weight: 600;
  overflow-wrap: anywhere;
  text-align: left;
}
.button.proof .small {
  flex: none;
}

.phone {
  display: block;
  width: 100%;
  max-width: 392px;
  height: 720px;
  margin-inline: auto;
  border: 1px solid var(--field-edge);
  border-radius: 24px;
  background: var(--page);
}

@media (max-width: 559px) {
  .steps a {
    flex-direction: column;
    gap: 4px;
    font-size: 0.8125rem;
  }
}

@container (max-width: 320px) {
  .phone {
    width: calc(100% + 32px);
    margin-inline: -16px;
    border-inline: 0;
    border-radius: 0;
  }
}

.member-link {
  display: inline-flex;
  flex-wrap: wrap;
  align-content: center;
  align-items: baseline;
  column-gap: 8px;
  min-height: var(--target);
}
.member-link:hover strong {
  text-decoration: underline;
}

/* So that a long list does not push the action under it out of reach. */
.rows.long {
  max-height: 480px;
  overflow-y: auto;
}
