import { buildRecord } from '@test/builders';
import { buildRelease } from '@test/fakes/lookupSources';
import { BARCODE, createLookupFakes, OTHER_BARCODE } from '@test/lookup';
import { advanceTime, press } from '@test/renderApp';
import { renderScanner, typeText } from '@test/renderScanner';
import { act, screen } from '@testing-library/react-native';

async function submitBarcode(text: string) {
  await press('Type the barcode');
  await typeText('Barcode', text);
  await press('Look up');
}

describe('scanning', () => {
  it('makes one lookup and one haptic for a barcode on many frames', async () => {
    const { scanBarcode, services } = await renderScanner();

    await scanBarcode();

    expect(services.primarySource.lookup).toHaveBeenCalledTimes(1);
    expect(services.playHaptic.mock.calls).toEqual([['success']]);
  });

  it('releases the camera while the form is open', async () => {
    const { scanBarcode, services } = await renderScanner();

    await scanBarcode();

    expect(services.getScannerProps()).toBeNull();
  });

  it('turns the torch on', async () => {
    const { services } = await renderScanner();

    await press('Torch', 'switch');

    expect(services.getScannerProps()?.isTorchOn).toBe(true);
  });

  it('counts the records of a stack', async () => {
    const primary = [buildRelease(), buildRelease({ title: 'Embers', barcode: OTHER_BARCODE })];
    const { scanBarcode } = await renderScanner(createLookupFakes({ primary }));

    for (const barcode of [BARCODE, OTHER_BARCODE]) {
      await scanBarcode(barcode);
      await press('Save and scan next');
    }

    expect(screen.getByRole('button', { name: /^Added · 2 so far, Embers/ })).toBeOnTheScreen();
  });

  it('adds to the wishlist when opened from it', async () => {
    const services = createLookupFakes({ primary: [buildRelease()] });
    const { scanBarcode, getRecords } = await renderScanner(services, {
      url: '/add?kind=wishlist',
    });

    await scanBarcode();
    await press('Save');

    expect(getRecords()).toMatchObject([{ kind: 'wishlist' }]);
  });
});

describe('a typed barcode', () => {
  it.each(['5099902-988023', '5 099902 988023'])('stores "%s" as digits', async (text) => {
    const { getRecords } = await renderScanner(createLookupFakes({ primary: [buildRelease()] }));

    await submitBarcode(text);
    await press('Save');

    expect(getRecords()).toMatchObject([{ barcode: '5099902988023' }]);
  });

  it('shows a field error and sends no request for a wrong check digit', async () => {
    const { services } = await renderScanner();

    await submitBarcode('5099902988024');

    expect(screen.getByRole('alert')).toHaveTextContent(/Check the number/);
    expect(services.primarySource.lookup).not.toHaveBeenCalled();
  });
});

describe('a barcode in the collection', () => {
  it('is recognised offline and in its other form', async () => {
    const records = [buildRecord({ barcode: `0${OTHER_BARCODE}` })];
    const services = createLookupFakes({ isOnline: false });
    const { scanBarcode, getRecords } = await renderScanner(services, { records });

    await scanBarcode(OTHER_BARCODE);

    expect(screen.getByText('Already in your crate')).toBeOnTheScreen();
    expect(getRecords()).toEqual(records);
  });

  it('can be moved from the wishlist to the crate', async () => {
    const records = [buildRecord({ barcode: BARCODE, kind: 'wishlist' })];
    const { scanBarcode, getRecords } = await renderScanner(undefined, { records });

    await scanBarcode();
    await press('Move to Crate');

    expect(getRecords()).toMatchObject([{ kind: 'crate' }]);
  });
});

describe('offline', () => {
  it('saves a draft with the barcode', async () => {
    const { scanBarcode, getRecords } = await renderScanner(createLookupFakes({ isOnline: false }));

    await scanBarcode();

    expect(getRecords()).toMatchObject([{ barcode: BARCODE, artist: '', title: '' }]);
  });

  it('removes the draft on Undo', async () => {
    const { scanBarcode, getRecords } = await renderScanner(createLookupFakes({ isOnline: false }));
    await scanBarcode();

    await press('Undo');

    expect(getRecords()).toEqual([]);
  });

  it("retries the lookup from the draft's detail screen", async () => {
    const services = createLookupFakes({ primary: [buildRelease()], isOnline: false });
    const { scanBarcode, getRecords } = await renderScanner(services);
    await scanBarcode();
    await press(/^Saved for later/);
    jest.spyOn(services.network, 'isOnline').mockResolvedValue(true);

    await press('Look up');

    expect(getRecords()).toMatchObject([{ title: 'Low Orbit' }]);
  });
});

describe('the camera', () => {
  function renderWithPermission(permission: 'undetermined' | 'denied') {
    const services = createLookupFakes();
    services.cameraAccess.setPermission(permission);
    return renderScanner(services);
  }

  it('is requested only after its purpose has been explained', async () => {
    const { services } = await renderWithPermission('undetermined');
    expect(services.cameraAccess.requestPermission).not.toHaveBeenCalled();

    await press('Continue');

    expect(services.getScannerProps()).not.toBeNull();
  });

  it('starts when the user returns from allowing it in Settings', async () => {
    const { services, stores } = await renderWithPermission('denied');
    services.cameraAccess.openSettings.mockImplementation(async () => {
      services.cameraAccess.setPermission('granted');
      stores.time.getState().notifyForeground();
    });

    await press('Open Settings');

    expect(services.getScannerProps()).not.toBeNull();
  });

  it('is not needed for manual entry', async () => {
    const { getRecords } = await renderWithPermission('denied');

    await press('Type it in');
    await typeText('Artist', 'Basalt');
    await typeText('Title', 'Low Orbit');
    await press('Save');

    expect(getRecords()).toMatchObject([{ title: 'Low Orbit', source: 'manual' }]);
  });

  it('can be started again after it failed', async () => {
    const { services } = await renderScanner();
    await act(async () => services.getScannerProps()?.onError());
    await advanceTime();
    expect(screen.getByText('The camera didn’t start')).toBeOnTheScreen();

    await press('Try again');

    expect(services.getScannerProps()).not.toBeNull();
  });
});
