"""Running a server: logs, health routes, service checks and backups."""
