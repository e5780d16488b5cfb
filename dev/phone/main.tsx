import '../styles/phone.css';

import { App } from '@app/App';

import { renderPage } from '../renderPage';
import { installBrowserBackButton } from '../services/browserBackButton';
import { PreviewDevice } from './PreviewDevice';

installBrowserBackButton();
const device = new PreviewDevice();
window.previewDevice = device;
renderPage(<App services={device.services} />);
