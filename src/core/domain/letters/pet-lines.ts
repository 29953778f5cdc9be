import type { Variants } from '../variants';

// These lines also appear in a week with no completions, so none of them holds a number.

export const GREETING_LINES: Variants<string> = [
  'Dear you,',
  'Hello, friend,',
  'To my favorite person,',
  'Dearest human,',
  'Hello, you,',
  'My dear friend,',
  'Happy Sunday,',
  'Dear teammate,',
  'To my best pal,',
  'Hello from the meadow,',
];

export const NEWS_LINES: Variants<string> = [
  'In my own news, my friendship with Gerald the snail is going well. We’re taking it slowly.',
  'As for me, I found a box that’s much too small, and I fit perfectly.',
  'I spent an afternoon stalking a leaf. It turned out to be a very worthy leaf.',
  'My news is that I caught my tail at last. Neither of us knew what to do next.',
  'A butterfly sat on my nose, so I had to cancel all my plans.',
  'I’ve been studying the moon, and I’m nearly sure it’s a saucer of milk.',
  'I challenged Gerald the snail to a race, then fell asleep. He’s been very gracious about it.',
  'Here in the meadow, I sneezed on a dandelion and planted a whole new field.',
  'I invented a new way to nap. It’s the old way, but upside down.',
  'I met another cat in a puddle. Very handsome, not much of a talker.',
  'I climbed the tree on the hill, admired the view, and came down mostly on purpose.',
  'I’ve started a collection of nice pebbles. I’m keeping the smoothest for you.',
  'A cloud went by in the shape of a fish, and I followed it as far as the hill.',
  'Gerald the snail has moved house. It was easy, since he was wearing it.',
  'I washed my bandanna and dried it in the sun, with me still inside.',
  'I tried humming along with the bees. They said I have promise.',
  'I hid an acorn so well that it’s now a surprise for both of us.',
  'My shadow and I had a staring contest, and we’re calling it a draw.',
  'It rained a little, so I sat under a big leaf and felt very rich.',
  'I’ve taken up gardening, by which I mean lying where the plants are.',
  'I asked Gerald the snail for the secret of life. He’s still on his way to tell me.',
  'I stayed up to watch the fireflies and tried to glow along. I think I nearly did.',
  'I found a feather, lost it, and found it again on my head.',
  'A sparrow told me a joke. I didn’t get it, but I laughed to be friendly.',
  'I followed a sunbeam across the whole meadow. It’s honest work.',
  'I rolled down the hill by accident, then again to check that I liked it.',
  'I’ve been practicing my handwriting. The ink on my ear is unrelated.',
  'Gerald the snail sends his regards. He started sending them a while ago.',
  'I dreamed we had a picnic, and you let me sit in the basket.',
];

export const WISH_LINES: Variants<string> = [
  'I hope the week ahead has a sunny spot in it just for you.',
  'Whatever next week brings, I’m coming along.',
  'Be as gentle with yourself this week as you are with me.',
  'I wish you warm drinks and short lines.',
  'Let’s take next week at whatever pace feels good.',
  'I hope something small and wonderful finds you soon.',
  'Sleep well tonight. I’ll keep an eye on the stars.',
  'Save a little of next week for doing nothing. I can teach you.',
  'I’ll be right here, being glad about you.',
  'May your pillow be cool and your snacks be near.',
  'I’m looking forward to every bit of next week that has you in it.',
  'Tell me everything when you have a moment.',
  'Here’s to a soft landing on Monday.',
];

export const NEW_YEAR_WISH_LINES: Variants<string> = [
  'Happy New Year! My resolution is to keep liking you exactly this much.',
  'Happy New Year! I’ve had a sniff of it, and it smells promising.',
  'Happy New Year! There’s nobody I’d rather spend it with.',
];

export const SIGN_OFF_LINES: Variants<string> = [
  'With a slow blink,',
  'Yours, from ears to tail,',
  'Purring as I write,',
  'With love and a little fur,',
  'Your biggest small fan,',
  'Warmly, from the sunny spot,',
  'With a gentle headbutt,',
  'Always on your side,',
  'Yours between naps,',
  'With inky paws,',
  'Love and whiskers,',
  'Until next time,',
];
