import { registerRootComponent } from 'expo';

import { Preview } from './preview/Preview';

const MAX_PHONE_WIDTH = 600;

// A wider window gets the phone frame, which loads this page again in a phone-sized iframe.
if (window.innerWidth > MAX_PHONE_WIDTH) window.location.replace('/frame.html');
else registerRootComponent(Preview);
