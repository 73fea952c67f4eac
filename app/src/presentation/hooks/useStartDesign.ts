import type { Design } from '@pressleaf/core';
import { useNavigation } from '@react-navigation/native';
import { designStore } from '../../data/designs';
import { newId } from '../../data/newId';

/** Keeps a copy of a finished quilt as a new design, and opens it in the editor. */
export function useStartDesign(): (quilt: Omit<Design, 'id'>) => void {
  const navigation = useNavigation();
  return quilt => {
    const designId = newId();
    designStore().create({ ...quilt, id: designId });
    navigation.navigate('Editor', { designId });
  };
}
