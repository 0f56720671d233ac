import { buildPage, getRecord } from '../replies.js';

const COMPARATORS = {
  newest: () => 0,
  rent_asc: (first, second) => first.rent - second.rent,
  rent_desc: (first, second) => second.rent - first.rent,
};

function filterPortfolio(state, { district, rooms, rentMin = 0, rentMax = Infinity }) {
  return state.properties
    .filter((property) => property.status === 'available')
    .filter((property) => !district || property.district === district)
    .filter((property) => !rooms || property.rooms === Number(rooms))
    .filter((property) => property.rent >= Number(rentMin) && property.rent <= Number(rentMax));
}

function listProperties({ state, query }) {
  const properties = filterPortfolio(state, query).sort(COMPARATORS[query.sortBy ?? 'newest']);
  return { body: buildPage(properties, query) };
}

function getProperty({ state, agent, params }) {
  const isAssigned = ({ id }) =>
    state.assignments.some(({ agentId, propertyId }) => agentId === agent.id && propertyId === id);
  const readableProperties = state.properties.filter(
    (property) => property.status === 'available' || isAssigned(property),
  );
  return { body: getRecord(readableProperties, params.id) };
}

export const propertyRoutes = {
  'GET /properties': { access: 'partner', handle: listProperties },
  'GET /properties/:id': { access: 'partner', handle: getProperty },
};
