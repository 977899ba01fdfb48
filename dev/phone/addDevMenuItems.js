import { DevSettings } from 'react-native';

/** Adds the stand-ins' controls to React Native's developer menu. */
export const addDevMenuItems = ({ reader, payments }) => {
  const handlersByTitle = {
    'Reader: pull the trigger': () => reader.setTriggerPressed(true),
    'Reader: release the trigger': () => reader.setTriggerPressed(false),
    'Reader: switch off': () => reader.setSwitchedOn(false),
    'Reader: switch on': () => reader.setSwitchedOn(true),
    'Store: pay new purchases': () => payments.changeSettings({ outcome: 'paid' }),
    'Store: leave new purchases pending': () => payments.changeSettings({ outcome: 'pending' }),
  };

  for (const [title, handler] of Object.entries(handlersByTitle)) {
    DevSettings.addMenuItem(title, handler);
  }
};
