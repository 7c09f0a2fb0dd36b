import { brand } from '@combat/domain';

import type { SceneName } from '../artwork';

interface Feature {
  title: string;
  tag: string;
  ageHours: number;
  image: [scene: SceneName, variationIndex: number];
  fighterNames: string[];
  blocks: string[];
}

/** Stories that belong to no event. They agree with the demo roster and rankings. */
export const FEATURES: Feature[] = [
  {
    title: 'Tanaka enters the lightweight top five',
    tag: 'Rankings',
    ageHours: 22,
    image: ['solo', 2],
    fighterNames: ['Ren Tanaka', 'Aslan Temirov', 'Declan Byrne'],
    blocks: [
      'Ren Tanaka is the big mover in the new rankings, climbing three places to number five at lightweight. The panel rewarded a schedule that few contenders would have accepted.',
      '> “A number doesn’t block a kick. But it does mean the people above me have to answer the phone.”',
      '## The other changes',
      '- **Aslan Temirov** passes Declan Byrne for second.\n- **Darius Whitlock** is ranked for the first time, at fifteen.\n- At welterweight, the panel could not separate Étienne Marchand and Sione Vakalahi, who share seventh.',
      'See [every division’s list](/fighters?tab=rankings&division=Lightweight).',
    ],
  },
  {
    title: 'A belt with no owner: who wants the middleweight title?',
    tag: 'Analysis',
    ageHours: 70,
    image: ['belt', 0],
    fighterNames: ['Tunde Adeyemi', 'Gareth Marsh', 'Ruslan Dzagoev'],
    blocks: [
      'The middleweight title has been vacant since its last holder retired, and the three men at the top of the list agree on only one thing: the wait has gone on long enough.',
      '## The planner',
      'Tunde Adeyemi gives away first rounds the way a chess player gives away pawns. By the third he has usually worked out where his opponent’s head will be.',
      '## The grinder',
      'Gareth Marsh has never pretended to be pretty. He walks forward, finds the fence and makes fifteen minutes feel like a shift underground.',
      '## The problem',
      'Nobody asks for Ruslan Dzagoev by name, which may be the best argument for giving him the fight.',
    ],
  },
  {
    title: 'Two belts, one division: Diallo calls for unification',
    tag: 'Interview',
    ageHours: 130,
    image: ['belt', 1],
    fighterNames: ['Moussa Diallo', 'Magnús Þórarinsson'],
    blocks: [
      'Moussa Diallo keeps the interim heavyweight belt in its box, under the stairs of his gym in Dakar. The children who train there are not allowed to call him champion.',
      '> “It is a ticket, nothing more. You don’t frame a ticket. You use it.”',
      'The man at the other end of the journey is Magnús Þórarinsson, whose shoulder surgery created the interim title. Both camps say that talks have begun, and both say the other side is the slow one.',
    ],
  },
  {
    title: 'Inês Duarte still sings on Thursdays',
    tag: 'Feature',
    ageHours: 200,
    image: ['femaleSolo', 0],
    fighterNames: ['Inês Duarte'],
    blocks: [
      'The room seats thirty, the lights go down at ten, and most of the tourists have no idea that the woman in the black shawl is the strawweight champion of the world.',
      'Duarte sang fado for rent money long before she fought for it, and sees no reason to stop. Her coach negotiated one concession: no encores during camp.',
      '> “It’s the same job. You stand very still, everybody is looking at you, and you must not lie.”',
    ],
  },
  {
    title: 'Think you can call it? How the pick game works',
    tag: 'Pick game',
    ageHours: 290,
    image: ['solo', 0],
    fighterNames: [],
    blocks: [
      'Everyone knew it all along once the fight is over. The pick game is for saying so beforehand.',
      '1. Choose a winner and a method for each bout.\n2. Change your mind until that part of the card goes on air.\n3. Watch your total move as the results come in.',
      '| Your pick | Points |\n| --- | --: |\n| Winner and method | 15 |\n| Winner only | 10 |\n| Draw or no contest | 0 |',
      'It is free to play. [Make your picks](/picks).',
    ],
  },
  {
    title: 'What the judges are really looking for',
    tag: 'Explainer',
    ageHours: 520,
    image: ['arena', 1],
    fighterNames: [],
    blocks: [
      'Three judges score every round on its own, and hand in the card before the next begins. Most arguments about a decision come from forgetting that.',
      '## Effect comes first',
      'Strikes and grappling count by how close they bring the end of the fight. A takedown that leads nowhere is worth less than the elbow thrown from underneath it.',
      '## Then everything else',
      'Aggression and control of the cage are tie-breakers. A judge who has seen any difference in effect never reaches them.',
      'The winner of a round gets ten points and the loser nine, or eight when it was one-sided.',
    ],
  },
  {
    title: `${brand.name} extends medical cover to training injuries`,
    tag: 'Promotion',
    ageHours: 760,
    image: ['arena', 2],
    fighterNames: ['Samir Haddad'],
    blocks: [
      'Every contracted athlete is now insured in the gym as well as in the cage. The policy covers surgery, rehabilitation and a yearly brain scan, and continues for two years after a fighter’s last bout.',
      'Welterweight champion Samir Haddad led the athletes’ side of the talks.',
      '> “We fight three nights a year and train the other three hundred. It was never hard to guess where we get hurt.”',
    ],
  },
];
