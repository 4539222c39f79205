@import './fonts.css';

/* The launch screen's colour, which shows until the stored appearance is known. */
body {
  margin: 0;
  background: var(--line, #0f1311);
  color: var(--ink);
  font-family: Inter-Regular, sans-serif;
  font-synthesis: none;
  -webkit-font-smoothing: antialiased;
}

:focus-visible {
  outline: 2px solid var(--brand);
  outline-offset: -2px;
}

/* Sheets are appended to the body, so they take the phone's place and size too. */
#phone,
body > div:has([aria-modal]) {
  position: fixed;
  inset: 0;
  display: flex;
  overflow: hidden;
  transform: translateZ(0);
}

.date-field {
  position: relative;
  border-radius: 16px;
}

.date-field:active {
  opacity: 0.7;
}

/* The input lies unseen over the drawn field, and shows itself for typing. */
.date-field input {
  position: absolute;
  inset: 0;
  box-sizing: border-box;
  width: 100%;
  height: 100%;
  padding: 0 16px;
  border: 0;
  border-radius: inherit;
  background: var(--card);
  color: var(--ink);
  font: inherit;
  opacity: 0;
  cursor: pointer;
}

.date-field input.typing {
  opacity: 1;
}

.date-field input::-webkit-calendar-picker-indicator {
  display: none;
}

.elsewhere {
  padding: 40vh 24px 0;
  color: #ecebe3;
  text-align: center;
}

@media (min-width: 820px) {
  #phone,
  body > div:has([aria-modal]) {
    width: 390px;
    height: min(844px, 100vh - 36px);
    margin: auto 0 auto max(24px, 50vw - 540px);
    border-radius: 36px;
  }

  #phone {
    background: var(--page);
    box-shadow:
      0 0 0 8px #000,
      0 20px 48px rgb(0 0 0 / 30%);
  }
}
