import {
  act,
  configure,
  fireEvent,
  render,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import catalog from '../../build/assets/content/catalog.json';
import lessonTexts from '../../build/assets/content/text/en/lessons/GEN.json';
import { fetchOverHttp, startServerProcess } from '../support/serverProcess';

const EMAIL = 'ana@example.com';
const PASSWORD = 'a lamp to my feet';

configure({ asyncUtilTimeout: 20_000 });

let server;
beforeAll(async () => {
  server = await startServerProcess();
  process.env.API_URL = server.url;
  global.fetch = fetchOverHttp;
  // Real timers and replies update the app at any moment, not only inside `act`.
  global.IS_REACT_ACT_ENVIRONMENT = false;
});
afterAll(() => server.close());

const post = async (path, body, token) => {
  const response = await fetchOverHttp(`${server.url}/api/${path}`, {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      Authorization: `Bearer ${token}`,
    },
    body: JSON.stringify(body),
  });
  return response.json();
};

const press = async (label, role = 'button') => {
  const control = await screen.findByRole(role, {
    name: label,
    disabled: false,
  });
  await act(async () => fireEvent.press(control));
};

const type = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

const pickWords = words =>
  words.forEach(word => {
    const bank = within(screen.getByLabelText('Words to choose from'));
    fireEvent.press(bank.getAllByLabelText(word)[0]);
  });

const signUp = async () => {
  await press('Get started');
  await type('Display name', 'Ana');
  await press(/^Faith tradition/);
  await press('Just exploring', 'radio');
  await press('Continue');
  await screen.findByText('Pick a daily goal');
  await press('Continue');
  await type('Email', EMAIL);
  await type('Password', PASSWORD);
  await press('Create account');
};

const playFirstLesson = async translation => {
  const [{ id, steps }] = catalog.lessons;
  const questions = [...lessonTexts[id].questions];
  const {
    exercises,
  } = require(`../../build/assets/content/passages/${translation}/GEN.json`);
  const ANSWER = {
    choice: () => press(questions.shift().right, 'radio'),
    order: ({ tiles }) => pickWords(tiles),
    fill: ({ answer }) => pickWords([answer]),
  };

  await press(/^Start\s/);
  for (const [index, step] of steps.entries()) {
    if (step.type !== 'verse') {
      await screen.findByLabelText('Check');
      await ANSWER[step.type](exercises[id][index]);
      await press('Check');
      expect(screen.getByText('Well done!')).toBeOnTheScreen();
    }
    await press('Continue');
  }
};

test('a newcomer signs up on a phone, plays a lesson and opens every tab', async () => {
  const errors = jest.spyOn(console, 'error');
  // The app reads its server's address as it loads.
  const App = require('../../src/app/App').default;
  render(<App />);

  await signUp();
  await screen.findByLabelText('0-day streak');
  const { token, user } = await post('auth/sign-in', {
    email: EMAIL,
    password: PASSWORD,
  });

  await playFirstLesson(user.translation);
  expect(await screen.findByText('+90 XP')).toBeOnTheScreen();
  await press('Continue');
  expect(await screen.findByLabelText('1-day streak')).toBeOnTheScreen();
  await waitFor(async () => {
    const reply = await post('sync', { utcOffset: 0, events: [] }, token);
    expect(reply.progress.xp).toBe(90);
  });

  for (const tab of screen.getAllByRole('tab').reverse()) {
    await act(async () => fireEvent.press(tab));
    await waitFor(() => expect(tab).toBeSelected());
    await waitFor(() =>
      expect(screen.queryAllByLabelText('Loading')).toHaveLength(0),
    );
    expect(screen.queryByLabelText('Try again')).not.toBeOnTheScreen();
  }
  expect(errors.mock.calls).toEqual([]);
}, 180_000);
