import { GestureRoot } from '@Routes/GestureRoot';
import { Root } from '@Routes/Root';
import { readDeviceLocale } from '@Services/deviceLocale';
import { liveCountdown } from '@Services/LiveCountdown/liveCountdown';
import { napAlert } from '@Services/NapAlert/napAlert';
import { pdfExport } from '@Services/Pdf/pdfExport';
import type { Services } from '@Services/services';
import { createStore } from '@Services/Store/createStore';
import { openDeviceShelf } from '@Services/Store/deviceShelf';
import { randomUUID } from 'expo-crypto';
import type { FC } from 'react';

const services: Services = {
  store: createStore(openDeviceShelf()),
  liveCountdown,
  napAlert,
  pdfExport,
  readDeviceLocale,
  newId: () => randomUUID(),
  now: () => new Date(),
};

export const App: FC = () => (
  <GestureRoot>
    <Root services={services} />
  </GestureRoot>
);
