import type { ReactElement } from 'react';

import { MODE_NAMES } from '@app/data/formatting';

import type { PreviewDevice } from '../phone/PreviewDevice';
import { SAMPLES } from '../samples/samples';
import { useObservableValue } from '../services/ObservableValue';
import { LabelControls } from './LabelControls';

const FILE_CHOICES = [
  ...SAMPLES,
  { title: 'My own file', summary: '.txt, .csv or .tsv', file: null },
];

export function Steps({ device }: { device: PreviewDevice }): ReactElement {
  const { isWebcamOn, sampleFile } = useObservableValue(device.settings);
  const sample = SAMPLES.find(({ file }) => file === sampleFile);

  return (
    <ol className="card steps">
      <li>
        <h2 id="list-heading">Choose a list</h2>
        <div
          aria-labelledby="list-heading"
          className="choices"
          role="radiogroup"
        >
          {FILE_CHOICES.map(({ file, summary, title }) => (
            <label key={title} className="choice">
              <input
                checked={file === sampleFile}
                name="list"
                type="radio"
                onChange={() => device.updateSettings({ sampleFile: file })}
              />
              <strong>{title}</strong>
              <small>{summary}</small>
            </label>
          ))}
        </div>
      </li>
      <li>
        <h2>Import it on the phone</h2>
        <p>
          Tap {sample ? <b>{MODE_NAMES[sample.mode]}</b> : 'a mode'},{' '}
          <b>Import text file</b> and <b>Save</b>. Open the list and tap{' '}
          <b>Start scanning</b>.
        </p>
      </li>
      <li>
        <h2>Show labels to the camera</h2>
        {isWebcamOn ? (
          <p>Hold a barcode in front of the webcam, inside the scan frame.</p>
        ) : (
          <LabelControls sample={sample} scanner={device.scanner} />
        )}
      </li>
      <li>
        <h2>Read the verdict</h2>
        <p>
          Tap <b>Finish</b>. A missing, extra or repeated item fails the check.
        </p>
      </li>
    </ol>
  );
}
