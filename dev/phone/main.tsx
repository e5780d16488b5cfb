import '../styles/phone.css';

import { App } from '@app/App';

import { renderPage } from '../renderPage';
import { PreviewDevice } from './PreviewDevice';

const device = new PreviewDevice();
window.previewDevice = device;
renderPage(<App services={device.services} />);
