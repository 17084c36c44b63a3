import {createRoot} from 'react-dom/client';
import {ControlPanel} from './ControlPanel';

const phoneFrame = document.getElementById('phone') as HTMLIFrameElement;
const container = document.getElementById('controls') as HTMLElement;

createRoot(container).render(<ControlPanel phoneFrame={phoneFrame} />);
