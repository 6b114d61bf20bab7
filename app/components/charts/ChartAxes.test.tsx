import { render, screen } from '@testing-library/react-native';
import { layOutBarChart } from './chart-layout';
import { ChartAxes } from './ChartAxes';

const points = ['2024-01-05', '2025-03-03', '2025-03-10', '2025-04-07'].map((date) => ({ date, value: 1 }));
const layout = layOutBarChart(points, { width: 360, height: 100, target: undefined })!;
const listDateLabels = () => screen.getAllByText(/^[A-Z]/).map(({ props }) => props.children);

test('labels a month once when neighbouring bars fall in it', () => {
  render(<ChartAxes layout={layout} />);
  expect(listDateLabels()).toEqual(['Jan', 'Mar', 'Apr'].map((month) => expect.stringContaining(month)));
});

test('keeps the repeated labels of formatAxisDate, such as weekday initials', () => {
  render(<ChartAxes layout={layout} formatAxisDate={() => 'S'} />);
  expect(listDateLabels()).toEqual(['S', 'S', 'S', 'S']);
});
