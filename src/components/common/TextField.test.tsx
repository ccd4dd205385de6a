import { render, screen } from '@testing-library/react-native';

import { TextField } from './TextField';

it('counts code points after trimming', async () => {
  await render(<TextField label="Name" value=" 🌻🌻 " maxCodePoints={30} />);

  expect(screen.getByText('2/30')).toBeOnTheScreen();
});

it('shows the error instead of the hint', async () => {
  await render(<TextField label="Name" hint="Any name will do." error="Please add a name." />);

  expect(screen.getByRole('alert')).toHaveTextContent('Please add a name.');
  expect(screen.queryByText('Any name will do.')).not.toBeOnTheScreen();
});
