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

function countProperties({ state, query }) {
  return { body: { count: filterPortfolio(state, query).length } };
}

function getFilterOptions({ state }) {
  const properties = filterPortfolio(state, {});
  const getValues = (fieldName) => [...new Set(properties.map((property) => property[fieldName]))];
  const rents = getValues('rent').sort((first, second) => first - second);
  return {
    body: {
      districts: getValues('district').sort(),
      rooms: getValues('rooms').sort((first, second) => first - second),
      rentMin: rents.at(0) ?? null,
      rentMax: rents.at(-1) ?? null,
      currency: properties[0]?.currency ?? null,
    },
  };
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
  'GET /properties/count': { access: 'partner', handle: countProperties },
  'GET /properties/filter-options': { access: 'partner', handle: getFilterOptions },
  'GET /properties/:id': { access: 'partner', handle: getProperty },
};
