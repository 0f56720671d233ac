import { View } from 'react-native';

import Card from '../../../components/Card';
import FailedWritePanel from './FailedWritePanel';
import VisitRow from './VisitRow';

/** A `visit` that has a `failedWrite`, with the reason and the actions to fix or discard it. */
export default function FailedVisitCard({ visit, hasDate = false }) {
  return (
    <Card>
      <VisitRow visit={visit} hasDate={hasDate} />
      <View className="px-4 pb-4">
        <FailedWritePanel key={visit.failedWrite.id} visit={visit} />
      </View>
    </Card>
  );
}
