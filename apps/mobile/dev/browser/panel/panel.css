.panel {
  box-sizing: border-box;
  display: flex;
  flex-direction: column;
  justify-content: center;
  gap: 8px;
  max-width: 660px;
  min-height: 100vh;
  margin-left: calc(max(24px, 50vw - 540px) + 430px);
  padding: 8px 0 20px;
  font-size: 14px;

  h2 {
    margin: 12px 0 0;
    font: 21px Outfit-SemiBold;
  }
  p,
  figure {
    margin: 0;
    color: var(--soft);
  }
  figcaption {
    margin-top: 6px;
    font-size: 13px;
    text-align: center;
  }
  button,
  select {
    min-width: 44px;
    min-height: 44px;
    padding: 0 14px;
    border: 1px solid var(--brand);
    border-radius: 22px;
    background: transparent;
    color: var(--brand);
    font: 16px Outfit-SemiBold;
    cursor: pointer;
  }
  option {
    background: var(--card);
  }
  button:active,
  button:disabled {
    opacity: 0.6;
  }
}

.controls {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;

  label {
    display: flex;
    align-items: center;
    gap: 8px;
    min-height: 44px;
    margin: 0 8px;
  }
  input {
    width: 20px;
    height: 20px;
    margin: 0;
    accent-color: var(--brand);
  }
}

.surfaces {
  display: flex;
  flex-wrap: wrap;
  gap: 16px 20px;
  margin-top: 8px;
}

.surface {
  position: relative;
  box-sizing: border-box;
  display: flex;
  flex-direction: column;
  justify-content: space-between;
  width: 170px;
  height: 170px;
  padding: 16px;
  border-radius: 24px;
  background: var(--page);
  color: var(--soft);

  strong {
    color: var(--ink);
    font: 40px Outfit-SemiBold;
  }
  .glance,
  .buttons,
  .unopened {
    display: flex;
    flex-direction: column;
  }
  .buttons {
    justify-content: flex-end;
    gap: 6px;
    font-family: Inter-SemiBold;
  }
  .unopened {
    align-items: center;
    gap: 12px;
    margin: auto;
    font-family: Inter-SemiBold;
    text-align: center;
  }
  .main {
    border: 0;
    background: var(--action);
    color: var(--onAction);
  }
  .headline {
    display: flex;
    align-items: center;
    gap: 6px;
    height: 20px;
    white-space: nowrap;
  }
  .headline button {
    margin-left: auto;
    padding: 0;
    border: 0;
  }
  .pending {
    color: var(--action);
  }
}

[data-surface='Medium widget'] {
  flex-direction: row;
  width: 350px;

  .today {
    margin-top: auto;
  }
  .buttons {
    width: 148px;
  }
  .main {
    flex: 1;
  }
}

[data-surface='Watch'] {
  width: 208px;
  height: 240px;
  padding-top: 22px;
  border-radius: 46px;
  background: #000;

  .crown {
    position: absolute;
    top: 44px;
    left: 100%;
    display: grid;
  }
  .crown button {
    border: 0;
    border-radius: 0 14px 14px 0;
    background: var(--card);
  }
}
