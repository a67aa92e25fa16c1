.shell {
  display: grid;
  grid-template-columns: 232px minmax(0, 1fr);
  min-height: 100vh;
}

.sidebar {
  position: sticky;
  top: 0;
  display: flex;
  flex-direction: column;
  gap: 24px;
  height: 100vh;
  padding: 24px 16px;
  overflow-y: auto;
  border-right: 1px solid var(--outline);
  background: var(--card);
}
.brand {
  display: flex;
  align-items: center;
  gap: 12px;
  font-size: 1.0625rem;
  font-weight: 800;
}
.sidebar .brand {
  padding-inline: 8px;
}
.sidebar nav {
  display: grid;
  gap: 4px;
}
.sidebar nav a {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: var(--target);
  padding: 0 12px;
  border-radius: 10px;
  color: var(--second);
  font-weight: 600;
  overflow-wrap: normal;
}
.sidebar nav a:hover,
.sidebar nav a[aria-current] {
  background: var(--inset);
}
.sidebar nav a[aria-current] {
  color: var(--accent);
}
.account {
  display: grid;
  justify-items: start;
  margin-top: auto;
}
.account > p {
  padding-inline: 13px;
}

.content {
  width: 100%;
  max-width: 1160px;
  margin-inline: auto;
  padding: 32px 40px 64px;
  align-content: start;
  outline: none;
}
.page-header {
  display: grid;
  justify-items: start;
  gap: 4px;
  max-width: 72ch;
}
.page-header > .button {
  margin: -12px 0 0 -16px;
  color: var(--second);
  gap: 2px;
}

.gate {
  display: grid;
  align-content: center;
  gap: 24px;
  max-width: 440px;
  min-height: 100vh;
  margin-inline: auto;
  padding: 20px;
}

.stack {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 20px;
}
.stack.tight {
  gap: 4px;
}
.stack.close {
  gap: 12px;
}
.line,
.actions {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 12px;
}
.line.spread {
  justify-content: space-between;
}
.grow {
  flex: 1 1 180px;
  min-width: 0;
}
.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 220px), 1fr));
  gap: 16px;
}
.columns.pairs {
  grid-template-columns: repeat(auto-fit, minmax(min(100%, max(220px, 40%)), 1fr));
}
.columns.narrow {
  grid-template-columns: repeat(auto-fill, minmax(min(100%, 130px), 1fr));
}
.with-aside {
  display: grid;
  grid-template-columns: minmax(0, 1fr) 280px;
  align-items: start;
  gap: 20px;
}
.with-aside > aside {
  position: sticky;
  top: 20px;
}

.second {
  color: var(--second);
}
.small {
  font-size: 0.8125rem;
}
.figure {
  font-variant-numeric: tabular-nums;
  font-weight: 800;
  white-space: nowrap;
}
.hero {
  color: var(--text);
  font-size: clamp(1.75rem, 10vw, 3rem);
  font-weight: 900;
  letter-spacing: -0.03em;
  line-height: 1.1;
}
.section-label {
  color: var(--second);
  font-size: 0.8125rem;
  font-weight: 700;
  letter-spacing: 0.04em;
  text-transform: uppercase;
}

/* Any narrower, and the aside would fold the split's tables into their phone layout. */
@media (max-width: 1239px) {
  .with-aside {
    grid-template-columns: minmax(0, 1fr);
  }
}

@media (max-width: 799px) {
  .shell {
    display: block;
  }
  .sidebar {
    position: static;
    display: grid;
    grid-template-columns: 1fr auto;
    gap: 4px;
    height: auto;
    padding: 8px 8px 4px;
    border-right: 0;
    border-bottom: 1px solid var(--outline);
  }
  .sidebar nav {
    grid-row: 2;
    grid-column: 1 / -1;
    grid-template-columns: repeat(4, 1fr);
    gap: 0;
  }
  .sidebar nav a {
    flex-direction: column;
    justify-content: center;
    gap: 2px;
    padding: 6px 0;
    font-size: 0.6875rem;
  }
  .account > p {
    display: none;
  }
  .content {
    padding: 24px 16px 48px;
  }
}
.facts {
  display: flex;
  flex-wrap: wrap;
  gap: 2px 20px;
}
