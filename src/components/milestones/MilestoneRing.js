import { Ring } from '../Ring';

/** `view` comes from `useMilestone`. */
export function MilestoneRing({ view: { milestone, vision, percent, achieved, benched }, size }) {
  return (
    <Ring
      title={milestone.title}
      colour={vision.colour}
      percent={percent}
      achieved={achieved}
      benched={benched}
      size={size}
    />
  );
}
