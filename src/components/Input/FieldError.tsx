import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Typography } from '../Text/Typography';

interface FieldErrorProps {
  message: string;
}

export function FieldError({ message }: FieldErrorProps) {
  useAnnouncement(message);
  return (
    <Typography role="alert" color="danger">
      {message}
    </Typography>
  );
}
