const PATHS = {
  upload: 'M12 16V4M7 9l5-5 5 5M4 16v4h16v-4',
  done: 'M4 13l5 5L20 7',
};

export const Badge = ({ icon }: { icon: keyof typeof PATHS }) => (
  <span className="badge">
    <svg viewBox="0 0 24 24" aria-hidden="true">
      <path d={PATHS[icon]} />
    </svg>
  </span>
);
