import { useStore } from 'zustand';
import { pickerChoices, type PickerChoices } from '../../data/account/pickerChoices';

export const usePickerChoices = <Part>(select: (choices: PickerChoices) => Part): Part =>
  useStore(pickerChoices, select);
