import { useNavigation } from '@react-navigation/native';

/** Returns the function that opens a new visit with the prospect and property of a visit. */
export function useBookAgain({ propertyId, prospectName, prospectPhone }) {
  const navigation = useNavigation();
  const params = { propertyId, prospectName, prospectPhone, returnsToAgenda: true };

  return () => navigation.navigate('VisitForm', params);
}
