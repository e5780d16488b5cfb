import { type FormEvent, type ReactElement, useMemo, useState } from 'react';

import type { ChecklistEntry } from '@app/data/checklist';
import { parseChecklist } from '@app/data/lists/parseChecklist';

import type { Sample } from '../samples/samples';
import type { FakeScanner } from '../services/FakeScanner';
import { useObservableValue } from '../services/ObservableValue';
import { Icon } from './Icon';
import { Switch } from './Switch';

/** Long enough for the camera filter to confirm an unlisted code that follows a listed one. */
const LABEL_DURATION_MS = 900;
const MAX_LABEL_COUNT = 5;
const UNLISTED_CODE = '5CG9977ZZA';

interface LabelControlsProps {
  sample: Sample | undefined;
  scanner: FakeScanner;
}

function getFirstEntries({ mode, text }: Sample): ChecklistEntry[] {
  const { entries } = parseChecklist(text, { mode, quantitySeparator: 'auto' });
  return entries.slice(0, MAX_LABEL_COUNT);
}

export function LabelControls({
  sample,
  scanner,
}: LabelControlsProps): ReactElement {
  const [isHolding, setIsHolding] = useState(false);
  const [typedCode, setTypedCode] = useState('');
  const entries = useMemo(
    () => (sample ? getFirstEntries(sample) : []),
    [sample],
  );
  const visibleCode = useObservableValue(scanner.visibleBarcodes)[0]?.code;

  function showLabel(code: string): void {
    scanner.showLabels([code], isHolding ? undefined : LABEL_DURATION_MS);
  }

  function showTypedCode(event: FormEvent): void {
    event.preventDefault();
    showLabel(typedCode);
  }

  function changeHolding(isOn: boolean): void {
    setIsHolding(isOn);
    scanner.hideLabels();
  }

  function renderLabelButton(code: string, note: string | null): ReactElement {
    return (
      <button
        key={code}
        className="label-button"
        data-visible={code === visibleCode}
        type="button"
        onClick={() => showLabel(code)}
      >
        <Icon name="barcode" />
        <code>{code}</code>
        {note && <small>{note}</small>}
      </button>
    );
  }

  return (
    <>
      <p>Click a label. To scan the same one again, wait two seconds.</p>
      <div className="row">
        {entries.map(({ code, expectedQty }) =>
          renderLabelButton(
            code,
            sample?.mode === 'quantity' ? `× ${expectedQty}` : null,
          ),
        )}
        {renderLabelButton(UNLISTED_CODE, 'not on list')}
      </div>
      <form className="row" onSubmit={showTypedCode}>
        <input
          aria-label="Any other code"
          placeholder="Any other code"
          required
          spellCheck={false}
          type="text"
          value={typedCode}
          onChange={event => setTypedCode(event.target.value)}
        />
        <button type="submit">Show</button>
        <Switch
          isOn={isHolding}
          label="Hold in view"
          onChange={changeHolding}
        />
      </form>
    </>
  );
}
