import { waitFor } from '@testing-library/react-native';
import { Paths } from 'expo-file-system';
import { createPhoneServices } from '../../../src/platform/phone-services';
import { CONTRACTS } from '../../contracts/suite';
import { cameraRoll } from '../../support/modules/camera-roll';
import { setOnline } from '../../support/modules/network';
import { notificationCentre } from '../../support/modules/notifications';
import { device } from '../../support/modules/op-sqlite';
import { otherApps, printFolder } from '../../support/modules/other-apps';
import { sensor } from '../../support/modules/sensor';

const services = createPhoneServices();

const phone = {
  expect,
  eventually: waitFor,
  run: (work, argument) => work(services, argument),

  offerFile: (file) => (otherApps.toPick = file),
  offerPictures: (sizes) => (cameraRoll.toPick = sizes),
  denyCamera: () => (cameraRoll.isCameraAllowed = false),
  showFace: (isOwner) => (sensor.seesOwner = isOwner),
  setOnline,
  sharedFile: () => otherApps.shared,
  awaitPdf: () => () => ({
    name: otherApps.shared.name,
    html: Buffer.from(otherApps.shared.bytes).toString(),
    leftovers: printFolder().list().length,
  }),

  tapNextNotification() {
    const [request] = notificationCentre.pending.values();
    notificationCentre.tap(request);
    return request.content.title;
  },
};

beforeEach(() => {
  device.reset();
  for (const entry of Paths.document.list()) entry.delete();
  cameraRoll.isCameraAllowed = true;
});

test.each(CONTRACTS)('%s', (_, check) => check(phone));
