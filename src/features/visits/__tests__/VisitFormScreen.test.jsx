import AsyncStorage from '@react-native-async-storage/async-storage';
import NativeDatePicker from '@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { addAssignment, fakeApi, navigateTo, renderApp } from '../../../../dev/jest';

async function openForm() {
  const user = await renderApp('partner');
  await navigateTo('VisitForm', { prospectName: 'Leo Salmi', prospectPhone: '+358501234567' });
  await screen.findByRole('button', { name: 'Save visit' });
  return user;
}

function getNativeView(type) {
  return screen.container.queryAll((element) => element.type === type)[0];
}

test('a failed storage write is reported and keeps the input', async () => {
  const user = await openForm();

  await AsyncStorage.setItem.withImplementation(
    () => Promise.reject(new Error('database or disk is full')),
    async () => {
      await user.press(screen.getByRole('button', { name: 'Save visit' }));
      await screen.findByText("Couldn't save on this phone");
    },
  );

  expect(screen.getByLabelText('Prospect name')).toHaveDisplayValue('Leo Salmi');
});

test('a partner with several properties has to choose one', async () => {
  addAssignment(fakeApi.state);
  const user = await openForm();

  await user.press(screen.getByRole('button', { name: 'Save visit' }));

  expect(await screen.findByText('Choose a property.')).toBeVisible();
});

if (Platform.OS === 'android') {
  const CONFIRMED_DATE = { action: 'dateSetAction', timestamp: Date.parse('2027-06-18T12:00') };

  test('cancelling the reopened date dialog keeps the confirmed date', async () => {
    NativeDatePicker.open
      .mockResolvedValueOnce(CONFIRMED_DATE)
      .mockResolvedValueOnce({ action: 'dismissedAction' });
    const user = await openForm();

    await user.press(screen.getByRole('button', { name: /^Date/ }));
    await user.press(screen.getByRole('button', { name: /^Date/ }));

    expect(NativeDatePicker.open).toHaveBeenCalledTimes(2);
    expect(screen.getByRole('button', { name: /^Date.*18 Jun/ })).toBeVisible();
  });

  test('the date dialog of a new visit offers no past day', async () => {
    NativeDatePicker.open.mockResolvedValueOnce(CONFIRMED_DATE);
    const user = await openForm();

    await user.press(screen.getByRole('button', { name: /^Date/ }));

    expect(NativeDatePicker.open).toHaveBeenCalledWith(
      expect.objectContaining({ minimumDate: Date.parse('2027-06-15T00:00') }),
    );
  });

  test('a render of the form while the date dialog is open does not open another', async () => {
    const dialog = Promise.withResolvers();
    NativeDatePicker.open.mockReturnValueOnce(dialog.promise);
    const user = await openForm();
    await user.press(screen.getByRole('button', { name: /^Date/ }));

    await user.press(screen.getByRole('radio', { name: '45 minutes' }));
    await act(() => dialog.resolve(CONFIRMED_DATE));

    expect(NativeDatePicker.open).toHaveBeenCalledTimes(1);
    expect(await screen.findByRole('button', { name: /^Date.*18 Jun/ })).toBeVisible();
  });
}

if (Platform.OS === 'ios') {
  test('the time wheel in the sheet sets the start time', async () => {
    const user = await openForm();
    await user.press(screen.getByRole('button', { name: /^Start time/ }));
    const doneButton = await screen.findByRole('button', { name: 'Done' });

    await fireEvent(getNativeView('RNDateTimePicker'), 'change', {
      nativeEvent: { timestamp: Date.parse('2027-01-15T16:20') },
    });
    await user.press(doneButton);

    expect(await screen.findByRole('button', { name: 'Start time: 16:20' })).toBeVisible();
  });

  test('the property wheel in the sheet sets the property', async () => {
    const { propertyId } = addAssignment(fakeApi.state, {
      property: { addressLine: 'Merikatu 9' },
    });
    const user = await openForm();
    await user.press(screen.getByRole('button', { name: 'Property: Choose a property' }));
    const doneButton = await screen.findByRole('button', { name: 'Done' });

    await fireEvent(getNativeView('RNCPicker'), 'change', {
      nativeEvent: { newValue: propertyId, newIndex: 2 },
    });
    await user.press(doneButton);

    expect(await screen.findByRole('button', { name: 'Property: Merikatu 9' })).toBeVisible();
  });
}
