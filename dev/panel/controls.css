.icon {
  font: 18px/20px MaterialDesignIcons;
}

:focus-visible,
.choice:has(:focus-visible) {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

button,
input[type='text'] {
  height: 36px;
  padding: 0 12px;
  border: 1px solid var(--separator);
  border-radius: 9px;
  color: var(--text);
  font:
    14px Inter-Medium,
    sans-serif;
}

input[type='text'] {
  flex: 1;
  min-width: 120px;
  background: none;
  font-family: JetBrainsMonoNL-Medium, monospace;
}

input::placeholder {
  color: var(--secondary-text);
  font-family: Inter-Regular, sans-serif;
}

button {
  display: flex;
  align-items: center;
  gap: 6px;
  background: var(--fill);
  cursor: pointer;
}

button:hover,
.choice:hover {
  border-color: var(--primary);
}

button:active,
.label-button[data-visible='true'],
.choice:has(:checked) {
  border-color: var(--primary);
  background: var(--primary-container);
}

button.destructive {
  color: var(--error);
}

.label-button code {
  font:
    13px JetBrainsMonoNL-Medium,
    monospace;
}

.choices {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(150px, 1fr));
  gap: 8px;
}

.choice {
  position: relative;
  display: grid;
  padding: 6px 12px;
  border: 1px solid var(--separator);
  border-radius: 9px;
  cursor: pointer;
}

.choice input {
  position: absolute;
  inset: 0;
  opacity: 0;
  width: 100%;
  height: 100%;
  cursor: inherit;
}

.switch {
  display: flex;
  align-items: center;
  gap: 8px;
  cursor: pointer;
}

.steps .switch {
  margin-left: 8px;
}

.switch input {
  width: 36px;
  height: 22px;
  border-radius: 11px;
  appearance: none;
  background: radial-gradient(circle, #ffffff 8.5px, transparent 9.5px) left /
    22px no-repeat light-dark(#8e8e93, #636366);
  cursor: inherit;
  transition: background 150ms;
}

.switch input:checked {
  background-color: #0b62e0;
  background-position: right;
}
