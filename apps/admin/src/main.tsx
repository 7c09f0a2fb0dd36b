import '@fontsource/barlow-condensed/700.css';

import { brand } from '@combat/domain';
import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';

import { trackUserActivity } from './api/user-activity';
import { ConsoleApp } from './console-app';

const container = document.getElementById('root');
if (!container) throw new Error('index.html has no element with the id "root"');

document.title = `${brand.name} console`;
trackUserActivity();
createRoot(container).render(
  <StrictMode>
    <ConsoleApp />
  </StrictMode>,
);
