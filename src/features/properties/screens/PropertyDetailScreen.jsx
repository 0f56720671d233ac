import PropertyDetail from '../components/detail/PropertyDetail';
import PropertyPlaceholder from '../components/PropertyPlaceholder';
import { useProperty } from '../hooks/useProperty';

export default function PropertyDetailScreen({ route }) {
  const { propertyId } = route.params;
  const propertyQuery = useProperty(propertyId);

  if (!propertyQuery.data) return <PropertyPlaceholder propertyQuery={propertyQuery} />;

  return <PropertyDetail key={propertyId} propertyQuery={propertyQuery} />;
}
