export const Failure = ({ error }: { error: Error | null }) =>
  error && (
    <p className="notice error" role="alert">
      {error.message}
    </p>
  );
