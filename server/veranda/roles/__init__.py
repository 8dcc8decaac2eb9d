"""Roles and the permissions that they grant."""
