export const en = {
  title: 'Risk by wind chill',
  summary: 'This is our summary of Environment and Climate Change Canada’s guidance, not its official text.',
  edges: 'The categories are set in °C, so a °F value on the edge of one can belong to its neighbour.',
  range: (from: string, to: string) => `${from} to ${to}`,
  orColder: (from: string) => `${from} or colder`,
  atRisk: {
    title: 'Who is at greater risk',
    paragraphs: [
      'Small children, older people, people with a chronic illness, those who work or exercise outside, and those without shelter.',
      'Very cold air is dangerous even when there is no wind.',
    ],
  },
};
