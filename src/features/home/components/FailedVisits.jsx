import FailedVisitCard from '../../visits/components/FailedVisitCard';

export default function FailedVisits({ visits }) {
  return visits
    .filter((visit) => visit.failedWrite)
    .map((visit) => <FailedVisitCard key={visit.id} visit={visit} hasDate />);
}
